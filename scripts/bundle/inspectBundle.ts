export interface Bundle {
  /** The size of the bytecode. */
  bytes: number;
  /** Paths are from the project's root. */
  modules: { path: string; sourceBytes: number }[];
}

const MEGABYTE = 1_000_000;
const MAX_BYTES = 6 * MEGABYTE;
const ENTRY_POINT = 'src/native/main.ts';
const NOT_FOR_PHONES = /^(dev|test|bench|scripts|src\/server)\/|^src\/.*\.test\.tsx?$/;

export function megabytes(bytes: number): string {
  return `${(bytes / MEGABYTE).toFixed(2)} MB`;
}

export function faultsIn({ bytes, modules }: Bundle): string[] {
  const paths = modules.map(({ path }) => path);
  const faults = paths
    .filter((path) => NOT_FOR_PHONES.test(path))
    .map((path) => `${path} must not be shipped`);

  // Were the paths ever listed in another form, the check above would pass on anything.
  if (!paths.includes(ENTRY_POINT)) faults.push(`${ENTRY_POINT} is not among the modules`);
  if (bytes > MAX_BYTES) {
    faults.push(`${megabytes(bytes)} is over the limit of ${megabytes(MAX_BYTES)}`);
  }
  return faults;
}

/** Packages, and our own top folders, largest first. */
export function largestParts({ modules }: Bundle): { name: string; sourceBytes: number }[] {
  const sizes = new Map<string, number>();
  for (const { path, sourceBytes } of modules) {
    const name =
      /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? path.split('/', 2).join('/');
    sizes.set(name, (sizes.get(name) ?? 0) + sourceBytes);
  }
  return Array.from(sizes, ([name, sourceBytes]) => ({ name, sourceBytes })).sort(
    (a, b) => b.sourceBytes - a.sourceBytes,
  );
}
