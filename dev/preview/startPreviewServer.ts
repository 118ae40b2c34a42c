import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';
import type {MetroConfig} from '@react-native/metro-config';
import {runServer} from 'metro';
import {readFileSync} from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';

interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

type ResolveRequest = NonNullable<
  NonNullable<MetroConfig['resolver']>['resolveRequest']
>;

const HOST = '127.0.0.1';
const PROJECT_ROOT = path.resolve(__dirname, '../..');

const WEB_MODULE_NAMES = new Map([
  ['react-native', 'react-native-web'],
  [
    'react-native/Libraries/Image/AssetRegistry',
    'react-native-web/dist/modules/AssetRegistry',
  ],
]);

const STATIC_FILES = new Map([
  ['/', {fileName: 'index.html', contentType: 'text/html'}],
  ['/phone', {fileName: 'phone.html', contentType: 'text/html'}],
  ['/index.css', {fileName: 'index.css', contentType: 'text/css'}],
  ['/phone.css', {fileName: 'phone.css', contentType: 'text/css'}],
]);

const resolveRequest: ResolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    WEB_MODULE_NAMES.get(moduleName) ?? moduleName,
    platform,
  );

function serveStaticFile(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const {pathname} = new URL(request.url ?? '/', `http://${HOST}`);
  const file = STATIC_FILES.get(pathname);
  if (!file) {
    next();
    return;
  }
  response.setHeader('Content-Type', `${file.contentType}; charset=utf-8`);
  response.end(readFileSync(path.join(__dirname, 'static', file.fileName)));
}

/** Serves the preview on loopback. A `port` of 0 selects a free port. */
export async function startPreviewServer(port: number): Promise<PreviewServer> {
  const defaultConfig = getDefaultConfig(PROJECT_ROOT);
  const config = mergeConfig(defaultConfig, {
    watchFolders: [PROJECT_ROOT],
    server: {port},
    reporter: {
      update: event => {
        if (event.type === 'bundling_error') {
          console.error(event.error.message);
        }
      },
    },
    resolver: {
      assetExts: [...defaultConfig.resolver.assetExts, 'wasm'],
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest,
    },
  });

  const {httpServer} = await runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [serveStaticFile],
  });
  return {
    url: `http://${HOST}:${(httpServer.address() as AddressInfo).port}`,
    stop: () =>
      new Promise(resolve => {
        httpServer.close(() => resolve());
        httpServer.closeAllConnections();
      }),
  };
}
