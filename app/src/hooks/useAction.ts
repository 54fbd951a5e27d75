import {useRef, useState} from 'react';

import {useProblemToast} from './useProblemToast';
import {dismissToast} from '../components/messages/Toasts';
import {isPassing, type Problem} from '../services/api';
import {problemOf} from '../services/problemOf';

type Action<Args extends unknown[]> = {run: (...args: Args) => void; isBusy: boolean; refusal: Problem | undefined};

/**
 * Something that the user does, one at a time. A passing failure is a toast whose Retry repeats it with the same arguments.
 * A refusal is a toast too, unless the screen shows it.
 */
export const useAction = <Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  {showsRefusal = false}: {showsRefusal?: boolean} = {},
): Action<Args> => {
  const toastProblem = useProblemToast();
  const [state, setState] = useState<{isBusy: boolean; refusal?: Problem}>({isBusy: false});
  // State alone would let through a second tap made before the next render.
  const isRunning = useRef(false);

  const run = async (...args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    dismissToast();
    setState({isBusy: true});
    const problem = await work(...args).then(() => undefined, problemOf);
    const refusal = problem && showsRefusal && !isPassing(problem) ? problem : undefined;
    isRunning.current = false;
    setState({isBusy: false, refusal});
    if (problem && !refusal) toastProblem(problem, () => run(...args));
  };

  return {run, isBusy: state.isBusy, refusal: state.refusal};
};
