// The association files that let iOS and Android open this server's links in the phone app.
import { createNotFoundError } from '../http/errors.js';

const APP_ID = 'com.eavesline.app';
// The same paths as in AndroidManifest.xml. Customer pages and the estimate form stay in the browser.
const APP_PATH_PREFIXES = [
  '/join/',
  '/appointments/',
  '/change-orders/',
  '/customers/',
  '/jobs',
  '/leads',
  '/notifications',
  '/quotes/',
  '/schedule',
  '/threads/',
];

export default async site => {
  const { appleTeamId, androidCertFingerprints = [] } = site.services.config;

  site.get('/.well-known/apple-app-site-association', async () => {
    if (!appleTeamId) {
      throw createNotFoundError();
    }
    const components = APP_PATH_PREFIXES.map(prefix => ({ '/': `${prefix}*` }));
    return {
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${APP_ID}`], components }],
      },
    };
  });

  site.get('/.well-known/assetlinks.json', async () => {
    if (androidCertFingerprints.length === 0) {
      throw createNotFoundError();
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ];
  });
};
