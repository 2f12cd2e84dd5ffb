import ruleCases from '../../../contract/rule-cases.json';
import { classifyMessage, normalizeText, renderBody } from './message';

describe('normalizeText', () => {
  it.each(ruleCases.normalizeText)('$name', ({ input, expected }) => {
    expect(normalizeText(input)).toBe(expected);
  });
});

describe('classifyMessage', () => {
  it.each(ruleCases.classifyMessage)('$name', ({ body, imageCount, expected }) => {
    expect(classifyMessage(body, imageCount)).toEqual(expected);
  });
});

describe('renderBody', () => {
  it.each(ruleCases.renderBody)('$name', ({ body, studentNames, expected }) => {
    expect(renderBody(body, studentNames)).toBe(expected);
  });
});
