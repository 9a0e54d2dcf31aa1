/** One language's messages from its files, which may each add to a group such as `errors`. */
export default function joinSubjects(subjects) {
  const messages = {};
  for (const [group, entries] of subjects.flatMap(Object.entries)) {
    messages[group] = { ...messages[group], ...entries };
  }
  return messages;
}
