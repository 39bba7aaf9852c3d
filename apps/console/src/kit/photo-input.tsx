import { MAX_PHOTO_BYTES, photoAtWidth, sizeWithinLimit } from '@hanjeong/rules';
import { CloseButton, FileInput, Group, Image, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { api, showFailure } from './api.ts';
import { say } from './language.ts';

/** A camera's photo is usually over the upload limit. */
async function shrink(file: File): Promise<Blob> {
  if (file.size <= MAX_PHOTO_BYTES) return file;
  const picture = await createImageBitmap(file);
  const { width, height } = sizeWithinLimit(picture);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.fillStyle = '#fff';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

async function upload(file: File): Promise<string> {
  const form = new FormData();
  // A file that the browser cannot read goes as it is, and the server names the cause.
  form.append('file', await shrink(file).catch(() => file));
  return (await api.call('POST /media', { form })).url;
}

interface PhotoInputProps {
  label: string;
  value: string[];
  onChange: (urls: string[]) => void;
  max?: number;
}

export function PhotoInput({ label, value, onChange, max = 10 }: PhotoInputProps) {
  const uploading = useMutation({
    async mutationFn(files: File[]) {
      const added = await Promise.all(
        files.slice(0, max - value.length).map((file) => upload(file).catch(showFailure)),
      );
      onChange([...value, ...added.filter((url) => url !== undefined)]);
    },
  });
  return (
    <Stack gap="xs">
      <FileInput
        multiple
        label={label}
        accept="image/jpeg,image/png,image/webp"
        placeholder={
          uploading.isPending ? say('올리는 중…', 'Uploading…') : say('사진 선택', 'Choose photos')
        }
        disabled={uploading.isPending || value.length >= max}
        value={[]}
        onChange={uploading.mutate}
      />
      <Group>
        {value.map((url, index) => (
          <Group key={url} gap={0} align="start">
            <Image src={photoAtWidth(url, 160)} alt={`${label} ${index + 1}`} w={80} h={80} radius="sm" />
            <CloseButton
              aria-label={say('사진 빼기', 'Remove photo')}
              onClick={() => onChange(value.filter((other) => other !== url))}
            />
          </Group>
        ))}
      </Group>
    </Stack>
  );
}
