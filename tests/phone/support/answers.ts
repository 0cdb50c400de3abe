import { act } from '@testing-library/react-native';
import axios from 'axios';

/**
 * Holds back the next answer to a call of `path`. It resolves once the server has answered, with
 * the function that hands that answer to the app.
 */
export function holdBackAnswerTo(path) {
  return new Promise((onAnswered) => {
    const interceptor = axios.interceptors.response.use(async (reply) => {
      if (reply.config.url !== path) return reply;
      axios.interceptors.response.eject(interceptor);
      await new Promise((letGo) => onAnswered(() => act(async () => letGo())));
      return reply;
    });
  });
}
