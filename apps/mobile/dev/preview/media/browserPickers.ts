import type { FilePickers, PickedFile } from "../../../src/platform/media";
import type { InMemoryFileStorage } from "../../standIns/inMemoryFileStorage";

export function createBrowserPickers(files: InMemoryFileStorage): FilePickers {
  async function resizePhoto(
    file: File,
    maxDimension: number
  ): Promise<PickedFile> {
    if (!file.type.startsWith("image/")) return files.registerPickedFile(file);
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(
      1,
      maxDimension / Math.max(bitmap.width, bitmap.height)
    );
    const width = Math.ceil(bitmap.width * scale);
    const height = Math.ceil(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({
      type: "image/jpeg",
      quality: 0.8
    });
    const photo = new File([jpeg], file.name.replace(/\.\w+$/, ".jpg"), {
      type: jpeg.type
    });
    return { ...files.registerPickedFile(photo), width, height };
  }

  return {
    async pickPhotos({ maxCount, maxDimension }) {
      const selection = await showFileDialog("image/*,video/*");
      return Promise.all(
        selection
          .slice(0, maxCount)
          .map(file => resizePhoto(file, maxDimension))
      );
    },
    async takePhoto({ maxDimension }) {
      const [file] = await showFileDialog("image/*");
      return file ? [await resizePhoto(file, maxDimension)] : [];
    },
    async pickFiles() {
      return (await showFileDialog("")).map(file =>
        files.registerPickedFile(file)
      );
    }
  };
}

function showFileDialog(accept: string): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    multiple: true,
    accept
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () =>
      resolve(Array.from(input.files ?? []));
    input.click();
  });
}
