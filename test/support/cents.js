// Integer cents, as a reference for money that does not use the app's arithmetic.
export const parseCents = amount => Number(amount.replace('.', ''));

export const formatCents = cents => (cents / 100).toFixed(2);

export const sumCents = amounts =>
  amounts.reduce((sum, amount) => sum + parseCents(amount), 0);
