/** Works something out once for each reading, however many rules ask, and forgets it with the reading. */
export function oncePer<Subject extends object, Result extends object>(
  workOut: (subject: Subject) => Result,
): (subject: Subject) => Result {
  const results = new WeakMap<Subject, Result>();
  return (subject) => {
    let result = results.get(subject);
    if (!result) {
      result = workOut(subject);
      results.set(subject, result);
    }
    return result;
  };
}
