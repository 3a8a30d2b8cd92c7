export const getTotals = page => page.getByRole('group', { name: 'Totals' });

/** Draws on the signature pad, types the name and gives consent, in the app or on a customer's page. */
export const fillSignature = async (page, signerName) => {
  const pad = page.getByLabel('Signature pad');
  await pad.hover({ position: { x: 30, y: 90 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 90, y: 30 } });
  await pad.hover({ position: { x: 200, y: 100 } });
  await page.mouse.up();
  await page.getByRole('textbox', { name: 'Full name' }).fill(signerName);
  await page.getByRole('checkbox', { name: /agree to sign/ }).click();
};
