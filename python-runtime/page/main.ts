import { decodeBase64, type Bytes } from '@/python-runtime/bytes';
import {
  appMessageSchema,
  type AppMessage,
  type AssetName,
  type RuntimeMessage,
  type WorkerCommand,
} from '@/python-runtime/protocol';

import { createAssetReceiver, type AssetReceiver } from './asset-receiver';
import { createOutputBatcher } from './output-batcher';
import { startWorker } from './start-worker';

declare const ReactNativeWebView: { postMessage(text: string): void };

const sendToApp = createOutputBatcher((message) =>
  ReactNativeWebView.postMessage(JSON.stringify(message)),
);

let assetReceiver: AssetReceiver | undefined;
let workerPromise: Promise<Worker> | undefined;
let inputFileText = '';

function reportFatalError(error: unknown): void {
  sendToApp({ type: 'fatalError', message: String(error) });
}

function connectWorker(script: Bytes): Worker {
  const worker = startWorker(script);
  worker.onmessage = (event: MessageEvent<RuntimeMessage>) => sendToApp(event.data);
  worker.onerror = (event) => reportFatalError(event.message);
  return worker;
}

async function sendToWorker(command: WorkerCommand, transfer: Transferable[] = []): Promise<void> {
  if (!workerPromise) throw new Error(`Command "${command.type}" preceded the worker script`);
  (await workerPromise).postMessage(command, transfer);
}

async function loadAsset(name: AssetName, contentPromise: Promise<Bytes>): Promise<void> {
  if (name === 'worker') {
    workerPromise = contentPromise.then(connectWorker);
    await workerPromise;
  } else {
    const bytes = await contentPromise;
    await sendToWorker({ type: 'asset', name, bytes }, [bytes.buffer]);
  }
}

async function receiveAssetChunk(chunk: AppMessage & { type: 'assetChunk' }): Promise<void> {
  // Acknowledged first, so that the next chunk is in transit while this one is decoded.
  sendToApp({ type: 'chunkReceived' });
  const receiver = assetReceiver ?? createAssetReceiver(chunk.name);
  assetReceiver = chunk.isLast ? undefined : receiver;
  receiver.writeChunk(decodeBase64(chunk.base64), chunk.isLast).catch(reportFatalError);
  if (chunk.isLast) await loadAsset(chunk.name, receiver.contentPromise);
}

async function receiveInputFileChunk(
  chunk: AppMessage & { type: 'inputFileChunk' },
): Promise<void> {
  sendToApp({ type: 'chunkReceived' });
  // Joined before it is encoded, because a chunk can end inside a surrogate pair.
  inputFileText += chunk.text;
  if (!chunk.isLast) return;

  const bytes = chunk.isBase64
    ? decodeBase64(inputFileText)
    : new TextEncoder().encode(inputFileText);
  inputFileText = '';
  await sendToWorker({ type: 'inputFile', path: chunk.path, bytes }, [bytes.buffer]);
}

async function receiveMessage(event: Event): Promise<void> {
  const message = appMessageSchema.parse(JSON.parse((event as MessageEvent<string>).data));
  if (message.type === 'assetChunk') return receiveAssetChunk(message);
  if (message.type === 'inputFileChunk') return receiveInputFileChunk(message);
  return sendToWorker(message);
}

// react-native-webview dispatches on window on iOS and on document on Android.
for (const target of [window, document]) {
  target.addEventListener('message', (event) => receiveMessage(event).catch(reportFatalError));
}
sendToApp({ type: 'pageLoaded' });
