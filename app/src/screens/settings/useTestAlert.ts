import {SECOND_MS} from '@child-gps-tracker/core';
import {useEffect, useState} from 'react';
import {alertApi} from '../../api/alerts';
import {useServices} from '../../contexts/ServicesContext';

const PATIENCE_MS = 10 * SECOND_MS;

/** Sends an alert through the server and back down the stream, as a real one would come. */
export function useTestAlert() {
  const {push} = useServices();
  const [sendTestAlert] = alertApi.useSendTestAlertMutation();
  const [state, setState] = useState<'idle' | 'waiting' | 'arrived' | 'lost'>(
    'idle',
  );

  useEffect(
    () => push.onMessage(({id}) => id === 'test' && setState('arrived')),
    [push],
  );
  useEffect(() => {
    const timer =
      state === 'waiting'
        ? setTimeout(() => setState('lost'), PATIENCE_MS)
        : undefined;
    return () => clearTimeout(timer);
  }, [state]);

  const send = async () => {
    setState('waiting');
    if ((await sendTestAlert()).error) {
      setState('lost');
    }
  };
  return {state, send};
}
