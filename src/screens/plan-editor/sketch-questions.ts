import { readLength, showLength } from '../../domain/length';
import type { Units } from '../../domain/settings';
import { shapeTextSchema, type Shape } from '../../domain/shape';
import type { Editor, Question } from '../../sketch/editor';
import { sizesOf } from '../../sketch/typed-size';
import { useDialogs } from '../../ui/dialogs';
import type { PromptField } from '../../ui/prompt';

export const SHAPE_NAMES = {
  rect: 'room',
  line: 'wall',
  door: 'door',
  window: 'window',
  text: 'label',
} as const;

const textError = (text: string): string | undefined =>
  shapeTextSchema.safeParse(text).error?.issues[0]?.message;

const labelField = (initial: string): PromptField => ({
  label: 'Label text',
  initial,
  check: (text) => (text.trim() ? textError(text) : 'Enter some text.'),
});

interface SketchQuestions {
  answer(question: Question): Promise<void>;
  /** Asks for a shape's words and true lengths. */
  retype(shape: Shape): Promise<void>;
  /** Selects a shape by its name, for those who cannot point at it. */
  chooseShape(): Promise<Shape | undefined>;
}

export function useSketchQuestions(editor: Editor, units: Units): SketchQuestions {
  const { prompt, choose } = useDialogs();
  const lengthField = (label: string, initial = ''): PromptField => ({
    label,
    initial,
    numeric: true,
    check: (text) => readLength(text, units).error,
  });

  async function answer(question: Question): Promise<void> {
    if (question.ask === 'label') {
      const [text] =
        (await prompt({ title: 'Add a label', action: 'Add' }, [labelField('')])) ?? [];
      if (text) editor.addLabel(question.at, text.trim());
      return;
    }
    const wording = {
      title: 'How long is that line?',
      detail: 'Its real length sets the scale of this plan.',
      action: 'Save',
    };
    const [typed] = (await prompt(wording, [lengthField('Length')])) ?? [];
    if (typed) editor.setScale(readLength(typed, units).metres! / question.lengthUnits);
  }

  async function retype(shape: Shape): Promise<void> {
    const { metresPerUnit } = editor.getState().sketch;
    const sizes = metresPerUnit ? sizesOf(shape) : [];
    const names =
      shape.kind === 'rect' ? ['Width', 'Depth'] : [shape.kind === 'line' ? 'Length' : 'Width'];
    const lengths = sizes.map((size, index) =>
      lengthField(names[index]!, showLength(size * metresPerUnit!, units)),
    );
    const words = {
      text: [labelField(shape.text ?? '')],
      rect: [{ label: 'Room name', initial: shape.text ?? '', check: textError }],
    };
    const wordFields = shape.kind === 'text' || shape.kind === 'rect' ? words[shape.kind] : [];

    const typed = await prompt({ title: `Edit ${SHAPE_NAMES[shape.kind]}`, action: 'Save' }, [
      ...wordFields,
      ...lengths,
    ]);
    if (!typed) return;
    const text = wordFields.length > 0 ? typed.shift()!.trim() || null : null;
    // What is shown is rounded, so a length that was left alone keeps its exact value.
    const retyped = typed.map((length, index) =>
      length === lengths[index]!.initial
        ? sizes[index]!
        : readLength(length, units).metres! / metresPerUnit!,
    );
    editor.retype(shape, text, retyped);
  }

  async function chooseShape(): Promise<Shape | undefined> {
    const { shapes } = editor.getState().sketch;
    const choices = Object.entries(SHAPE_NAMES).flatMap(([kind, name]) =>
      shapes
        .filter((shape) => shape.kind === kind)
        .map(({ id, text }, index) => ({
          label: `${name[0]!.toUpperCase()}${name.slice(1)} ${index + 1}${text ? `: ${text}` : ''}`,
          icon: name,
          value: id,
        })),
    );
    const chosenId = await choose({ title: 'Select from a list' }, choices);
    const chosen = shapes.find(({ id }) => id === chosenId);
    if (chosen) editor.select(chosen);
    return chosen;
  }

  return { answer, retype, chooseShape };
}
