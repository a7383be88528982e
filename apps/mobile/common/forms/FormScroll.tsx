import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from "react";
import { ScrollView, type ScrollViewProps, type TextInput, type View } from "react-native";
import { createStore, useStore, type StoreApi } from "zustand";
import { space } from "../theme";

/** A ref is a DOM-like node on a phone too, though React Native's types don't say so yet. */
const asElement = (view: View | ScrollView | TextInput): Element => view as unknown as Element;
const FOLLOWING = 4;

/** Each text box of a form with the one after it. */
type Chain = Map<TextInput, TextInput | undefined>;

interface Form {
  boxes: StoreApi<Chain>;
  /** Scrolls just far enough to show the view. */
  reveal(view: View | null): void;
  /** Keeps this view in sight while the room for the form changes, until the result is called. */
  follow(view: View | null): () => void;
}

const noBoxes = (): StoreApi<Chain> => createStore<Chain>(() => new Map());
const FormContext = createContext<Form>({ boxes: noBoxes(), reveal() {}, follow: () => () => {} });

export const useFormScroll = (): Form => useContext(FormContext);

/** Scrolls a form: Next moves through its text boxes, and the one in use stays above the keyboard. */
export function FormScroll({ children, ...props }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const followed = useRef<View | null>(null);
  const [boxes] = useState(noBoxes);
  const form = useMemo(() => {
    function reveal(view: View | null): void {
      if (!view || !scroller.current) return;
      const frame = asElement(scroller.current);
      const [room, wanted] = [frame.getBoundingClientRect(), asElement(view).getBoundingClientRect()];
      const hiddenBelow = Math.max(0, wanted.bottom + space.sm - room.bottom);
      // Of a view taller than the room, the top is shown.
      const shift = Math.min(hiddenBelow, wanted.top - room.top);
      if (shift !== 0) scroller.current.scrollTo({ y: frame.scrollTop + shift, animated: false });
    }
    function follow(view: View | null): () => void {
      followed.current = view;
      reveal(view);
      return () => {
        if (followed.current === view) followed.current = null;
      };
    }
    return { boxes, reveal, follow };
  }, [boxes]);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={() => form.reveal(followed.current)}
      {...props}
    >
      <FormContext value={form}>{children}</FormContext>
    </ScrollView>
  );
}

const chained = (boxes: TextInput[]): Chain => new Map(boxes.map((box, index) => [box, boxes[index + 1]]));

/** Not by arrival: a quotation's line opens between fields that are already there. */
const byPlace = (one: TextInput, other: TextInput): number =>
  asElement(one).compareDocumentPosition(asElement(other)) & FOLLOWING ? -1 : 1;

/** Enters a text box in its form, and gives the one after it. */
export function useNextBox(ref: RefObject<TextInput | null>): TextInput | undefined {
  const { boxes } = useFormScroll();
  useEffect(() => {
    const box = ref.current as TextInput;
    const others = (): TextInput[] => [...boxes.getState().keys()].filter((other) => other !== box);
    boxes.setState(chained([...others(), box].sort(byPlace)), true);
    return () => boxes.setState(chained(others()), true);
  }, [boxes, ref]);
  return useStore(boxes, (chain) => chain.get(ref.current as TextInput));
}
