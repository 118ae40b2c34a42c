import {useRef, useState} from 'react';
import {getErrorMessage} from '../../common/getErrorMessage';
import {ImportError} from '../domain/import/ImportError';
import type {
  ProgressHandler,
  TransferProgress,
} from '../domain/transferProgress';

export interface TaskProgress extends TransferProgress {
  /** For example `Restoring`. */
  verb: string;
}

interface TransferTask {
  isRunning: boolean;
  progress: TaskProgress | null;
  /** Why the last run failed, in the user's words. */
  errorMessage: string | null;
  /** Ignored while a run is in progress. */
  runTask: (operation: () => Promise<void>) => Promise<void>;
  createProgressHandler: (verb: string) => ProgressHandler;
}

/** Tracks one backup, restore or import at a time. */
export function useTransferTask(): TransferTask {
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runTask(operation: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await operation();
    } catch (error) {
      setErrorMessage(
        error instanceof ImportError
          ? error.message
          : `Please try again. (${getErrorMessage(error)})`,
      );
    }
    isRunningRef.current = false;
    setIsRunning(false);
    setProgress(null);
  }

  function createProgressHandler(verb: string): ProgressHandler {
    return ringProgress => {
      setProgress({...ringProgress, verb});
      // The work occupies the JavaScript thread; a timer lets React render first.
      return new Promise(resolve => setTimeout(resolve, 0));
    };
  }

  return {isRunning, progress, errorMessage, runTask, createProgressHandler};
}
