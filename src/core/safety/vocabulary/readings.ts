/** A number from a watch, a meter or a thermometer, with the words that say what it measures. */
export const READINGS = {
  pulseReading: `# +bpm|beats, pulse +and +it +is|was +#, pulse|heartrate|heartbeat|bpm .. #, heart|hearts +rate|beat .. #,
    heart|hearts at|doing|hit|over #, resting hour .. #, my +hour .. #, ^ hour #
    watch|fitbit|garmin says|said|shows|showing|reads +# $, watch|fitbit|garmin says|said|shows|showing|reads +# +and|while|at`,
  sugarReading: `sugar|sugars|glucose|bg|bs|bgl|dexcom|libre|cgm|glucometer|meter .. #, # +mmol,
    # +mg +dl, finger prick|stick .. #
    # .. arrow|arrows +down
    reading +is|was|says|of +#
    sensor says|saying|reads|showing #`,
  pressureReading: `bp|pressure|cuff|systolic .. #, # +over +#`,
  temperatureReading: `temp|temperature|fever|thermometer .. #, # f|c|degree|degrees? +fever|temp|temperature`,
  oxygenReading: `oxygen|o2|sats|spo|oximeter|saturation .. #, oxygen|oximeter .. says|reads|shows|showing|reading #, pulse ox .. #`,
} as const;
