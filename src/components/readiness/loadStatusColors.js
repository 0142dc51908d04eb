export const LOAD_STATUS_COLORS = {
  below: 'accentText',
  usual: 'positive',
  above: 'warning',
  well_above: 'danger',
};
