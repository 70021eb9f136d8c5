export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

export const isSelected = (selection, preview) =>
  selection.some(({ id }) => id === preview.id);

/** A selection holds at most four previews, all of one room. */
export const canToggle = (selection, preview) =>
  isSelected(selection, preview) ||
  (selection.length < MAX_COMPARED_COUNT &&
    selection.every(({ roomGroupId }) => roomGroupId === preview.roomGroupId));

export const togglePreview = (selection, preview) =>
  isSelected(selection, preview)
    ? selection.filter(({ id }) => id !== preview.id)
    : [...selection, preview];
