import { decodeBase64 } from '@/python-runtime/bytes';

it('decodes bytes above 127 and padding', () => {
  expect([...decodeBase64('AH+A/w==')]).toEqual([0, 127, 128, 255]);
});
