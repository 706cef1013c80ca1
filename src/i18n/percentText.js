import { i18n } from '.';

/** A percent, or a dash where there is nothing to measure: no answers is not 0%. */
export const percentText = (value) =>
  value === null ? i18n.t('common.noFigure') : i18n.t('common.percent', { value });
