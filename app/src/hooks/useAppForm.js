import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getIssueMessage } from '../i18n/getIssueMessage.js';
import { useAsyncAction } from './useAsyncAction.js';

/**
 * react-hook-form's `useForm`, validated by a zod `schema` with messages for users.
 * Its `handleSubmit` cannot run twice at once, and shows a rejection of `onValid` as a toast.
 */
export function useAppForm({ schema, defaultValues }) {
  const form = useForm({ defaultValues, resolver: zodResolver(schema, { error: getIssueMessage }) });
  const { runAction } = useAsyncAction();
  const handleSubmit = (onValid, onInvalid) => () => runAction(form.handleSubmit(onValid, onInvalid));
  return { ...form, handleSubmit };
}
