import { zodResolver } from '@hookform/resolvers/zod';
import { httpUrlSchema, type LinkExtraction } from '@worthrobe/contract';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useApiQuery } from '../../sync';
import { findUrlInText } from './link-text';

const linkFormSchema = z.object({ url: z.string().transform(findUrlInText).pipe(httpUrlSchema) });

export type LinkImportState =
  | { status: 'editing' }
  | ({ url: string } & (
      { status: 'loading' } | { status: 'error'; error: Error } | LinkExtraction
    ));

interface LinkImport {
  state: LinkImportState;
  urlText: string;
  urlError: string | undefined;
  changeUrlText: (text: string) => void;
  readLink: () => void;
  retryReading: () => void;
  cancelReading: () => void;
}

export function useLinkImport(): LinkImport {
  const form = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { url: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'url' });
  const [url, setUrl] = useState<string | null>(null);
  const query = useApiQuery(
    'extractLink',
    { body: { url: url ?? '' } },
    { enabled: url !== null, staleTime: Infinity, gcTime: 0 },
  );

  function getState(): LinkImportState {
    if (url === null) return { status: 'editing' };
    if (query.isFetching || query.isPending) return { url, status: 'loading' };
    return query.isError ? { url, status: 'error', error: query.error } : { url, ...query.data };
  }

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    setUrl(values.url);
  });

  return {
    state: getState(),
    urlText: field.value,
    urlError: fieldState.error?.message,
    changeUrlText(text) {
      field.onChange(text);
      form.clearErrors();
      setUrl(null);
    },
    readLink: () => void submitForm(),
    retryReading: () => void query.refetch(),
    cancelReading: () => setUrl(null),
  };
}
