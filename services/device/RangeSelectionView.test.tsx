import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { RangeSelectionView } from "./RangeSelectionView";

const TEXT = "The ferry left at low tide.";

function renderView() {
  const onSelectionChange = jest.fn();
  render(
    <RangeSelectionView
      text={TEXT}
      highlightRanges={[{ start: 4, end: 9 }]}
      onSelectionChange={onSelectionChange}
      accessibilityLabel="Page text"
      textStyle={{ fontSize: 18 }}
      highlightColor="#FCE37D"
      selectionColor="#02807A"
    />,
  );
  return onSelectionChange;
}

function getInput() {
  return screen.getByLabelText("Page text");
}

// `fireEvent` drops events on a non-editable input, although iOS delivers them.
function selectRange(start: number, end: number) {
  act(() => getInput().props.onSelectionChange({ nativeEvent: { selection: { start, end } } }));
}

function changeText(text: string) {
  act(() => getInput().props.onChangeText(text));
}

test("the text is rendered as children, since Android throws if value is set too", () => {
  renderView();

  expect(getInput()).toHaveTextContent(TEXT);
  expect(getInput()).not.toHaveProp("value");
});

test("only the highlight ranges have a background", () => {
  renderView();

  expect(screen.getByText("ferry")).toHaveStyle({ backgroundColor: "#FCE37D" });
  expect(screen.getByText("left at low tide.")).not.toHaveStyle({ backgroundColor: "#FCE37D" });
});

test("the input is selectable without a keyboard", () => {
  renderView();

  const { editable, showSoftInputOnFocus } = getInput().props;
  expect({ editable, showSoftInputOnFocus }).toEqual(
    Platform.OS === "ios" ? { editable: false } : { showSoftInputOnFocus: false },
  );
});

test("a selection is reported as a range", () => {
  const onSelectionChange = renderView();

  selectRange(18, 26);

  expect(onSelectionChange).toHaveBeenLastCalledWith({ start: 18, end: 26 });
});

test("a collapsed selection is reported as null", () => {
  const onSelectionChange = renderView();

  selectRange(18, 18);

  expect(onSelectionChange).toHaveBeenLastCalledWith(null);
});

test("an edit remounts the input and clears the selection", () => {
  const onSelectionChange = renderView();
  const editedInput = getInput();

  changeText("The ferry left at .");

  expect(editedInput).not.toBeOnTheScreen();
  expect(onSelectionChange).toHaveBeenLastCalledWith(null);
});

test("a change event with identical text keeps the input and its selection", () => {
  const onSelectionChange = renderView();
  const input = getInput();

  changeText(TEXT);

  expect(input).toBeOnTheScreen();
  expect(onSelectionChange).not.toHaveBeenCalled();
});
