import { api } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { setMe } from '../../core/session/session';
import { useMe } from '../../core/session/session-state';

interface Setting {
  value: boolean;
  disabled: boolean;
  onChange: (value: boolean) => void;
}

/** The props of a switch that moves at once, and moves back if the server does not take it. */
export function useSetting(name: 'hideDistance' | 'sleepMode' | 'emailNotices'): Setting {
  const me = useMe();
  const isOnline = useIsOnline();
  const change = useMutation({
    // Changes in one scope go out in order, so the last flick of a switch is the one that holds.
    scope: { id: 'settings' },
    mutationFn: (value: boolean) => call(api.updateMe, { body: { [name]: value } }),
    onSuccess: setMe,
  });

  return {
    value: change.isPending ? change.variables : me[name],
    disabled: !isOnline,
    onChange: (value) => change.mutate(value),
  };
}
