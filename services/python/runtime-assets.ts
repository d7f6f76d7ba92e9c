import { Asset } from 'expo-asset';

import page from '@/generated/runtime/page.json';
import type { AssetName } from '@/python-runtime/protocol';

export const RUNTIME_PAGE_HTML: string = page.html;

const ASSET_MODULES: Record<AssetName, number> = {
  worker: require('@/generated/runtime/worker.bin'),
  interpreter: require('@/generated/runtime/interpreter.bin'),
  stdlib: require('@/generated/runtime/stdlib.zip'),
};

export function getRuntimeAsset(name: AssetName): Asset {
  return Asset.fromModule(ASSET_MODULES[name]);
}
