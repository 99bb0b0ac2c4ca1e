import { z } from 'zod';
import { route } from './route.ts';

// iOS and Android fetch these to learn which app may open this server's links.

const strings = z.array(z.string());

export const appLinkRoutes = [
  route({
    method: 'GET',
    url: '/.well-known/apple-app-site-association',
    summary: 'The iOS app that opens links to postings, if `IOS_TEAM_ID` is set',
    access: 'public',
    reply: z.object({
      applinks: z.object({
        details: z.array(
          z.object({ appIDs: strings, components: z.array(z.object({ '/': z.string() })) }),
        ),
      }),
    }),
    async handle({ config: { phoneApp } }) {
      const app = {
        appIDs: [`${phoneApp.iosTeamId}.${phoneApp.id}`],
        components: [{ '/': '/app/postings/*' }],
      };
      return { applinks: { details: phoneApp.iosTeamId ? [app] : [] } };
    },
  }),
  route({
    method: 'GET',
    url: '/.well-known/assetlinks.json',
    summary: 'The Android app that opens links to postings, if `ANDROID_CERT_SHA256` is set',
    access: 'public',
    reply: z.array(
      z.object({
        relation: strings,
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: strings,
        }),
      }),
    ),
    async handle({ config: { phoneApp } }) {
      if (!phoneApp.androidCertSha256) return [];
      const target = {
        namespace: 'android_app',
        package_name: phoneApp.id,
        sha256_cert_fingerprints: [phoneApp.androidCertSha256],
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  }),
];
