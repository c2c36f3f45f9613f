declare module 'cubic-spline' {
  export default class Spline {
    constructor(inputs: number[], outputs: number[]);
    at(input: number): number;
  }
}
