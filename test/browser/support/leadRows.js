export const getLeadRows = page => page.getByRole('button', { name: /^Score/ });

/** Top to bottom. FlashList recycles rows, so document order is not screen order. */
export const listLeadRowTexts = page =>
  getLeadRows(page).evaluateAll(rows =>
    rows
      .sort(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )
      .map(row => row.textContent),
  );

/** Scrolls the lowest mounted row to the top, which mounts the rows after it. */
export const scrollToLastLeadRow = page =>
  getLeadRows(page).evaluateAll(rows => {
    const tops = rows.map(row => row.getBoundingClientRect().top);
    rows[tops.indexOf(Math.max(...tops))]?.scrollIntoView();
  });
