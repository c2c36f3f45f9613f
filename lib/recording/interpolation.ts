/**
 * Returns a function that interpolates `outputs` at the moment the ascending `inputs` first reach
 * an input, and gives the first or last output outside their range. The inputs of successive calls
 * must not decrease, which makes a whole pass linear.
 */
export function createInterpolator(inputs: number[], outputs: number[]): (input: number) => number {
  let index = 0;
  return (input) => {
    while (index < inputs.length - 1 && inputs[index]! < input) index += 1;
    const endInput = inputs[index]!;
    if (index === 0 || input >= endInput) return outputs[index]!;
    const remainingFraction = (endInput - input) / (endInput - inputs[index - 1]!);
    return outputs[index]! - remainingFraction * (outputs[index]! - outputs[index - 1]!);
  };
}
