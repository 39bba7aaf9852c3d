import sharp from 'sharp';

/** The phone's photo library, files and image codec, shaped as expo-image-picker, -file-system and -image-manipulator. */
export const library = {
  status: 'undetermined',
  answer: 'granted',
  requests: 0,
  /** What the user will choose. Each is 4,000 px high and as wide as given. */
  widths: [] as number[],
  files: new Map<string, Buffer>(),
};

const permission = () => Promise.resolve({ status: library.status, granted: library.status === 'granted' });

export const picker = {
  getMediaLibraryPermissionsAsync: permission,
  requestMediaLibraryPermissionsAsync() {
    library.requests += 1;
    if (library.status === 'undetermined') library.status = library.answer;
    return permission();
  },
  launchImageLibraryAsync: () =>
    Promise.resolve({ assets: library.widths.map((width) => ({ uri: `file:///picked/${width}.heic` })) }),
  getPendingResultAsync: () => Promise.resolve(null),
};

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

class File extends Entry {
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
  get exists() {
    return library.files.has(this.uri);
  }
  get size() {
    return library.files.get(this.uri)?.length ?? 0;
  }
  delete = () => void library.files.delete(this.uri);
  move({ uri }: File) {
    library.files.set(uri, library.files.get(this.uri) as Buffer);
    this.delete();
    this.uri = uri;
    return Promise.resolve();
  }
}

class Directory extends Entry {
  exists = true;
  create = () => undefined;
  list = () =>
    [...library.files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
}

export const fileSystem = { File, Directory, Paths: { document: 'file:///documents' } };

let saved = 0;

function manipulate(source: string) {
  let size = { width: Number(/\d+/.exec(source)), height: 4000 };
  async function saveAsync() {
    const uri = `file:///cache/${++saved}.jpg`;
    library.files.set(
      uri,
      await sharp({ create: { ...size, channels: 3, background: '#367C39' } })
        .jpeg()
        .toBuffer(),
    );
    return { uri, ...size };
  }
  const release = () => undefined;
  const context = {
    release,
    renderAsync: () => Promise.resolve({ ...size, saveAsync, release }),
    resize(next: typeof size) {
      size = next;
      return context;
    },
  };
  return context;
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' } };

/** Reads a `{uri}` part from the fake files, as React Native's FormData does from real ones. */
export class PhoneFormData extends FormData {
  override append(name: string, part: unknown): void {
    const file = part as { uri: string; name: string };
    super.append(name, new Blob([library.files.get(file.uri) as BlobPart]), file.name);
  }
}
