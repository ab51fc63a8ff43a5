/**
 * Tells iOS and Android that this server's links may open in its phone app. Each asks for its file
 * when the app is installed; with no setting there is none, and links stay in the browser.
 */
export default async function appLinkRoutes(app, { iosAppId, androidPackage, androidCertificates }) {
  const publish = (name, body) =>
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => body);

  if (iosAppId) {
    const details = [{ appIDs: [iosAppId], components: [{ '/': '/app/*' }] }];
    publish('apple-app-site-association', { applinks: { details } });
  }
  if (androidPackage && androidCertificates) {
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidCertificates.split(',').map((print) => print.trim().toUpperCase()),
    };
    publish('assetlinks.json', [{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  }
}
