const TEXT_HOSTS = ['Text', 'TextInput'];
/** Roles whose label a screen reader reaches only if the view is also `accessible`. */
const LEAF_ROLES = ['img', 'progressbar', 'timer'];

/** What a browser forgives in a rendered tree, and a phone does not. */
export function phoneFaults({ type, props, children }): string[] {
  const faults = [];

  if (LEAF_ROLES.includes(props.role) && !props.accessible) {
    faults.push(`The ${props.role} "${props['aria-label']}" is not accessible`);
  }
  // Only a View turns it into accessibilityLiveRegion.
  if (type === 'Text' && props['aria-live']) faults.push('A Text has aria-live');
  // The native renderer throws on a fraction.
  if (props['aria-valuenow'] !== undefined && !Number.isInteger(props['aria-valuenow'])) {
    faults.push(`The value of "${props['aria-label']}" is not a whole number`);
  }
  // Both native path parsers throw where a browser stops drawing.
  if (/NaN|Infinity|undefined/.test(props.d ?? '')) faults.push(`A path is broken: ${props.d}`);

  for (const child of children ?? []) {
    if (typeof child !== 'string') faults.push(...phoneFaults(child));
    else if (!TEXT_HOSTS.includes(type)) faults.push(`"${child}" is in a ${type}, outside Text`);
  }
  return faults;
}
