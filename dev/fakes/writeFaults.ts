import type { FileStore } from '@/platform/files';
import type { SqlEngine } from '@/platform/sql';

export interface WriteOperation {
  kind: 'sql' | 'file';
  /** The SQL statement, or the path of the file. */
  target: string;
  /** The number of writes since `failWrites` was called. */
  index: number;
}

/** Makes writes fail as they do on a full disk. */
export interface WriteFaults {
  /** Fails each later write for which `shouldFail` returns true: by default, all of them. */
  failWrites(shouldFail?: (operation: WriteOperation) => boolean): void;
  restoreWrites(): void;
  /** Throws if the write must fail. */
  checkWrite(kind: WriteOperation['kind'], target: string): void;
}

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace|create|alter|drop|commit)\b/i;

const DISK_FULL_MESSAGES = {
  sql: 'database or disk is full',
  file: 'ENOSPC: no space left on device',
};

export function createWriteFaults(): WriteFaults {
  let shouldFailWrite: ((operation: WriteOperation) => boolean) | null = null;
  let writeCount = 0;
  return {
    failWrites(shouldFail = () => true) {
      shouldFailWrite = shouldFail;
      writeCount = 0;
    },
    restoreWrites() {
      shouldFailWrite = null;
    },
    checkWrite(kind, target) {
      if (shouldFailWrite?.({ kind, target, index: writeCount++ })) {
        throw new Error(DISK_FULL_MESSAGES[kind]);
      }
    },
  };
}

export function injectSqlFaults(engine: SqlEngine, faults: WriteFaults): SqlEngine {
  function checkStatement(sql: string): void {
    if (WRITE_STATEMENT_PATTERN.test(sql)) {
      faults.checkWrite('sql', sql);
    }
  }

  return {
    ...engine,
    async openDatabase(path) {
      const connection = await engine.openDatabase(path);
      return {
        ...connection,
        async execute(sql) {
          checkStatement(sql);
          return connection.execute(sql);
        },
        async query(sql, parameters) {
          checkStatement(sql);
          return connection.query(sql, parameters);
        },
      };
    },
  };
}

export function injectFileFaults<Store extends FileStore>(
  files: Store,
  faults: WriteFaults,
): Store {
  function guardTransfer(transfer: FileStore['copyFile']): FileStore['copyFile'] {
    return async (source, targetPath) => {
      faults.checkWrite('file', targetPath);
      return transfer(source, targetPath);
    };
  }

  return {
    ...files,
    writeFile: (path, write) =>
      files.writeFile(path, (sink) =>
        write({
          async writeBytes(bytes) {
            faults.checkWrite('file', path);
            return sink.writeBytes(bytes);
          },
        }),
      ),
    copyFile: guardTransfer(files.copyFile),
    moveFile: guardTransfer(files.moveFile),
    copyFromUri: guardTransfer(files.copyFromUri),
  };
}
