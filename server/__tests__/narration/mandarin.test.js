import { computePitchPoints } from '../../src/narration/mandarin/pitchContour.js';
import { formatPinyin, transcribeMandarin } from '../../src/narration/mandarin/transcribe.js';
import { convertToZhuyin } from '../../src/narration/mandarin/zhuyin.js';
import { concatenateClips, countSamples } from '../../src/narration/samples.js';

it.each([
  ['applies third-tone sandhi', '很好', 'hen2 hao3 |'],
  ['applies no sandhi across a pause', '海，很大。', 'hai3 | hen3 da4 |'],
  ['applies the sandhi of 一', '一座', 'yi2 zuo4 |'],
  ['uses an explicit reading', '称<wei2>城', 'cheng1 wei2 cheng2 |'],
  ['uses consecutive explicit readings', '<lü4><de0>', 'lü4 de0 |'],
  ['does not pause inside a quoted name', '叫“哈·拉”的', 'jiao4 ha1 la1 de0 |'],
])('%s', (_, spokenText, expectedPinyin) => {
  expect(formatPinyin(spokenText)).toBe(expectedPinyin);
});

it('keeps word ends aligned after an explicit reading', () => {
  const tokens = transcribeMandarin('<wei2>城堡');

  expect(tokens.map((token) => token.isWordEnd)).toEqual([true, false, true]);
});

it.each([
  ['zhi', 'ㄓ'],
  ['ji', 'ㄐㄧ'],
  ['xuan', 'ㄒㄩㄢ'],
  ['you', 'ㄧㄡ'],
  ['yue', 'ㄩㄝ'],
  ['wei', 'ㄨㄟ'],
  ['er', 'ㄦ'],
  ['ng', null],
  ['℃', null],
])('converts %s to the Zhuyin %s', (syllable, expectedZhuyin) => {
  expect(convertToZhuyin(syllable)).toBe(expectedZhuyin);
});

it.each([
  [1, false, [297, 297, 293]],
  [2, false, [220, 233, 297]],
  [3, false, [199, 175, 173]],
  [3, true, [196, 170, 208]],
  [4, true, [310, 261, 175]],
])('gives tone %i with isPhraseEnd=%s the contour %j Hz', (tone, isPhraseEnd, expectedHz) => {
  const points = computePitchPoints([
    { syllable: 'ma', tone, isPhraseEnd, startSec: 0, endSec: 1 },
  ]);

  expect(points.map((point) => Math.round(point.frequencyHz))).toEqual(expectedHz);
});

it('sums syllables where they overlap', () => {
  const clip = { samples: new Float32Array(countSamples(1)).fill(0.25), gapSec: -0.5 };

  const { samples, intervals } = concatenateClips([clip, clip]);

  expect(samples[countSamples(intervals[1].startSec)]).toBe(0.5);
});
