import { Asset } from 'expo-asset';

import bootstrap from '@/generated/runtime/bootstrap.zip';
import interpreter from '@/generated/runtime/interpreter.bin';
import page from '@/generated/runtime/page.json';
import stdlib from '@/generated/runtime/stdlib.zip';
import worker from '@/generated/runtime/worker.bin';
import type { AssetName } from '@/python-runtime/protocol';

export const RUNTIME_PAGE_HTML: string = page.html;

const ASSET_MODULES: Record<AssetName, number> = { worker, interpreter, bootstrap, stdlib };

export function getRuntimeAsset(name: AssetName): Asset {
  return Asset.fromModule(ASSET_MODULES[name]);
}
