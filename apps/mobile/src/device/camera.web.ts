import type { Capture } from './camera';

/** A phone's browser opens its camera for this input, and a desktop's its file picker. */
export function takePhoto(facing: 'front' | 'back'): Promise<Capture> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png,image/webp',
  });
  input.setAttribute('capture', facing === 'front' ? 'user' : 'environment');
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve({ outcome: 'cancelled' }));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file ? { outcome: 'taken', uri: URL.createObjectURL(file) } : { outcome: 'cancelled' },
      );
    });
    input.click();
  });
}
