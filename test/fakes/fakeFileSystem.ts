/**
 * Replacement for `expo-file-system`, modelled on the native module. Expo's own Jest mock writes
 * and moves atomically, which the phone does not.
 */

type Operation = 'read' | 'truncate' | 'write' | 'delete' | 'rename';
type FaultPredicate = (operation: Operation, fileName: string) => boolean;

const DOCUMENT_URI = 'file:///documents/';

export const disk = {
  /** Contents of the document directory by file name. */
  files: new Map<string, string | Buffer>(),
  /** Runs before each native step; the step throws if it returns `true`. */
  shouldFail: (() => false) as FaultPredicate,
};

export function clearFaults(): void {
  disk.shouldFail = () => false;
}

export function resetDisk(): void {
  disk.files.clear();
  clearFaults();
}

export function failOperation(failingOperation: Operation): void {
  disk.shouldFail = (operation) => operation === failingOperation;
}

/** Simulates process death: `stepCount` more steps succeed, and none after them. */
export function crashAfter(stepCount: number): { hasCrashed: boolean } {
  const status = { hasCrashed: false };
  let remainingStepCount = stepCount;
  disk.shouldFail = () => {
    status.hasCrashed = remainingStepCount-- <= 0;
    return status.hasCrashed;
  };
  return status;
}

function beginStep(operation: Operation, fileName: string): void {
  if (disk.shouldFail(operation, fileName)) throw new Error(`${operation} failed: ${fileName}`);
}

export const Paths = { document: DOCUMENT_URI };

export class File {
  private name: string;

  constructor(directoryUri: string, name: string) {
    if (directoryUri !== DOCUMENT_URI) throw new Error(`Unexpected directory: ${directoryUri}`);
    this.name = name;
  }

  get exists(): boolean {
    return disk.files.has(this.name);
  }

  bytesSync(): Uint8Array {
    beginStep('read', this.name);
    return Uint8Array.from(Buffer.from(this.getContent()));
  }

  /** Truncates, then writes in two parts, so a failure leaves an empty or partial file. */
  write(content: string): void {
    beginStep('truncate', this.name);
    disk.files.set(this.name, '');
    beginStep('write', this.name);
    disk.files.set(this.name, content.slice(0, content.length / 2));
    beginStep('write', this.name);
    disk.files.set(this.name, content);
  }

  delete(): void {
    beginStep('delete', this.name);
    if (!disk.files.delete(this.name)) throw new Error(`File does not exist: ${this.name}`);
  }

  /** Deletes the destination, then renames. Afterwards this object refers to the destination. */
  moveSync(destination: File, options?: { overwrite?: boolean }): void {
    if (destination.exists) {
      if (!options?.overwrite) throw new Error(`Destination exists: ${destination.name}`);
      destination.delete();
    }
    beginStep('rename', this.name);
    disk.files.set(destination.name, this.getContent());
    disk.files.delete(this.name);
    this.name = destination.name;
  }

  private getContent(): string | Buffer {
    const content = disk.files.get(this.name);
    if (content === undefined) throw new Error(`File does not exist: ${this.name}`);
    return content;
  }
}
