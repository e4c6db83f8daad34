import {
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
  type FormikValues,
} from 'formik';
import * as v from 'valibot';
import {asFailure} from '../../api/failure';
import {t, translateMessage} from '../../assets/i18n';
import {failureText} from '../../wording/failure';
import {showProblem} from '../toasts';

type Options<Values, Schema extends v.GenericSchema> = {
  initialValues: Values;
  /** The server checks with the same schema. */
  schema: Schema;
  /** Rejects with a failure from the API, and what was typed stays. */
  submit: (input: v.InferOutput<Schema>) => Promise<unknown>;
};

/** Schemas' messages read on from a field's name; the server's refusals are whole sentences. */
const asSentence = (label: string, problem: string) =>
  /[.!?]$/.test(problem) ? problem : t('common.problem', {label, problem});

export function useForm<
  Values extends FormikValues,
  Schema extends v.GenericSchema,
>({initialValues, schema, submit}: Options<Values, Schema>) {
  const formik = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validate: values =>
      (v.safeParse(schema, values, {abortPipeEarly: true}).issues ?? []).reduce<
        FormikErrors<Values>
      >(
        (errors, issue) =>
          setIn(
            errors,
            v.getDotPath(issue) ?? 'form',
            translateMessage(issue.message),
          ),
        {},
      ),
    async onSubmit(values, {setFieldError}) {
      try {
        await submit(v.parse(schema, values));
      } catch (error) {
        const failure = asFailure(error);
        // Other failures have had their toast. One in a field that is not a text box needs one too.
        if (
          failure.field &&
          typeof getIn(values, failure.field) === 'string' &&
          !failure.field.includes('.')
        ) {
          setFieldError(failure.field, failureText(failure));
        } else if (failure.field) {
          showProblem(failureText(failure));
        }
      }
    },
  });

  /** Nothing is called wrong before the first try at saving. */
  const problemOf = (path: string, label: string): string | undefined => {
    const problem: unknown =
      formik.submitCount > 0 && getIn(formik.errors, path);
    return typeof problem === 'string' ? asSentence(label, problem) : undefined;
  };

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    errors: formik.errors,
    tries: formik.submitCount,
    problemOf,
    change: (change: Partial<Values>) => {
      formik.setValues(values => ({...values, ...change}), false);
      // Formik would check the values from before the change.
      if (formik.submitCount > 0) {
        formik.validateForm({...formik.values, ...change});
      }
    },
    submit: () => {
      if (!formik.isSubmitting) {
        formik.submitForm();
      }
    },
    /** The props of the `TextField` for one value. */
    field: (name: keyof Values & string, label: string) => ({
      label,
      value: formik.values[name] as string,
      problem: problemOf(name, label),
      onChangeText: (text: string) => {
        formik.setFieldValue(name, text);
      },
    }),
  };
}

export type Form<Values extends FormikValues> = ReturnType<
  typeof useForm<Values, v.GenericSchema>
>;
