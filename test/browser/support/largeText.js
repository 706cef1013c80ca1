/** Doubles every type size, as the phone's text setting would. A browser's own setting can't reach pixel sizes. */
export const doubleTextSize = (page) =>
  page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules) {
      for (const size of ['fontSize', 'lineHeight']) {
        if (style?.[size].endsWith('px')) style[size] = `${2 * parseFloat(style[size])}px`;
      }
    }
  });
