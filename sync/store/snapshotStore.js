import { packJson, unpackJson } from './packedJson.js';

const POINTER_NAME = 'snapshot/pointer';
const PART_PREFIX = 'snapshot/part/';

// At most 3 UTF-8 bytes for each code unit, times 4/3 for base64, keeps a value below 1 MB.
const PART_LENGTH = 128 * 1024;

function listPartNames({ generation, partCount }) {
  return Array.from({ length: partCount }, (_, index) => `${PART_PREFIX}${generation}/${index}`);
}

/** Deletes the stored snapshot. The pointer goes first, so an interruption leaves no partial one. */
export async function deleteSnapshot(records) {
  await records.removeRecords(await records.listNames(POINTER_NAME));
  await records.removeRecords(await records.listNames(PART_PREFIX));
}

/**
 * Creates the store for a snapshot `{ content, metadata }`. The content is split into immutable
 * parts. One small pointer holds the metadata and names the parts, so writing it is the commit.
 */
export function createSnapshotStore(records, createUuid) {
  let currentParts = null;

  // Reads the pointer back, because a write that reported an error may have been applied.
  async function removeUnreferencedParts() {
    const [pointer] = await records.readRecords([POINTER_NAME]);
    const referencedNames = [pointer?.parts, currentParts].filter(Boolean).flatMap(listPartNames);
    const names = await records.listNames(PART_PREFIX);
    await records.removeRecords(names.filter((name) => !referencedNames.includes(name)));
  }

  async function writeParts(content) {
    const text = packJson(content);
    const parts = { generation: createUuid(), partCount: Math.ceil(text.length / PART_LENGTH) };
    for (const [index, name] of listPartNames(parts).entries()) {
      await records.writeRecord(name, text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH));
    }
    return parts;
  }

  return {
    /** Resolves to `{ snapshot, isUnreadable }`; `snapshot` is null if none can be loaded. */
    async loadSnapshot() {
      const pointers = await records.readRecords(await records.listNames(POINTER_NAME));
      const [pointer] = pointers;
      if (!pointer) return { snapshot: null, isUnreadable: pointers.length > 0 };

      const texts = await records.readRecords(listPartNames(pointer.parts));
      if (texts.includes(undefined)) return { snapshot: null, isUnreadable: true };

      currentParts = pointer.parts;
      const snapshot = { content: unpackJson(texts.join('')), metadata: pointer.metadata };
      return { snapshot, isUnreadable: false };
    },

    async saveSnapshot({ content, metadata }) {
      await removeUnreferencedParts();
      try {
        const parts = await writeParts(content);
        await records.writeRecord(POINTER_NAME, { parts, metadata });
        currentParts = parts;
      } finally {
        // After a failure, this frees space that ops need. The next save repeats a failed cleanup.
        await removeUnreferencedParts().catch(() => {});
      }
    },

    /** Replaces the metadata of the snapshot that was last loaded or saved. */
    async saveMetadata(metadata) {
      await records.writeRecord(POINTER_NAME, { parts: currentParts, metadata });
      await removeUnreferencedParts().catch(() => {});
    },
  };
}
