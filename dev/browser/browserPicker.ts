import type { FilePicker } from '../../services/Services';

function chooseFile(accept: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

export const browserPicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile('');
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async pickImage() {
    const file = await chooseFile('image/*');
    if (!file) return null;
    const { width, height } = await createImageBitmap(file);
    return { uri: URL.createObjectURL(file), width, height };
  },
};
