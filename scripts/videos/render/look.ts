/**
 * The studio. Every clip's fingerprint covers these values, so a change here renders them all
 * again.
 */
export const LOOK = {
  backdrop: '#f4eee6',
  ambient: { sky: '#ffffff', ground: '#c9b3a0', power: 1.55 },
  /** Key, fill and rim. Azimuths are measured from the camera, so every move is lit alike. */
  lamps: [
    { color: '#fff3e4', power: 1.9, azimuth: -42, elevation: 40 },
    { color: '#e6efff', power: 0.35, azimuth: 60, elevation: 10 },
    { color: '#ffffff', power: 1.3, azimuth: 150, elevation: 30 },
  ],
  shininess: 14,
  /** The shadow fades out between these distances from the middle of the room. */
  shadow: { depth: 0.85, fadeFrom: 0.6, fadeTo: 1.8 },
  lens: { degrees: 22, pitch: 7, fill: 0.88 },
};
