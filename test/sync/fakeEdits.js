// Follows server/roost/sync/edits.py.
const MAX_REPLACED_TIME_COUNT = 20;

export const isTyped = edit => !edit?.isAutomatic;

export function addReplacedEdits(edit, replacedEdits) {
  const times = new Set(edit.replacedTimes);
  replacedEdits.filter(Boolean).forEach(({editedAt, replacedTimes = []}) => {
    [editedAt, ...replacedTimes].forEach(time => times.add(time));
  });
  let {editedAt} = edit;
  while (times.has(editedAt)) {
    editedAt += 1;
  }
  const replacedTimes = [...times].sort((a, b) => a - b).slice(-MAX_REPLACED_TIME_COUNT);
  return times.size > 0 ? {...edit, editedAt, replacedTimes} : edit;
}

export function hasReplaced(edit, other, hasHigherVersion) {
  if (!edit || !other) {
    return !other && (Boolean(edit) || hasHigherVersion);
  }
  const {replacedTimes = []} = edit;
  const isFull = replacedTimes.length === MAX_REPLACED_TIME_COUNT;
  return replacedTimes.includes(other.editedAt) || (isFull && other.editedAt < replacedTimes[0]);
}

export function hasPrecedence(edit, other) {
  if (other && isTyped(edit) !== isTyped(other)) {
    return isTyped(edit);
  }
  return !other || edit.editedAt >= other.editedAt;
}
