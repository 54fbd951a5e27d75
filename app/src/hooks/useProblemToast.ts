import {toast} from '../components/messages/Toasts';
import {explain} from '../localization/explain';
import {useWording} from '../providers/WordingProvider';
import {isPassing, type Problem} from '../services/api';

export const useProblemToast = (): ((problem: Problem, retry: () => void) => void) => {
  const wording = useWording();
  return (problem, retry) => {
    // The sign-in screen says this one.
    if (problem.code !== 'session_ended') toast({text: explain(wording, problem), isBad: true, retry: isPassing(problem) ? retry : undefined});
  };
};
