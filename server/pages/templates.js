// Renders .eta templates, named by their path under server/. `<%= %>` escapes HTML.
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { getLogoPath } from '../../domain/company.js';
import { getFirstName } from '../../domain/names.js';
import { formatMoney, formatNumber } from '../../domain/numbers.js';
import { formatPhone } from '../../domain/phones.js';
import { formatDate, formatInstant } from '../../domain/time.js';
import { formatCompanyDetails } from './companyDetails.js';

const eta = new Eta({
  views: fileURLToPath(new URL('..', import.meta.url)),
  cache: true,
});
const formatters = {
  formatCompanyDetails,
  formatDate,
  formatInstant,
  formatMoney,
  formatNumber,
  formatPhone,
  getFirstName,
  getLogoPath,
};

export const renderTemplate = (name, data) =>
  eta.render(`/${name}`, { ...formatters, ...data });

/** Sends template `name` inside the page layout. `data` holds `title`, and may hold `company` and `stylesheets`. */
export const sendPage = (reply, name, data) =>
  reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(
      renderTemplate('pages/layout', {
        ...data,
        body: renderTemplate(name, data),
      }),
    );
