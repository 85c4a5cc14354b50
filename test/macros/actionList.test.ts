import { duplicateAction, insertAction, moveAction } from '../../services/macros/actionList';
import { buildAction } from '../support/builders';

const buildActions = (ids) => [...ids].map((id) => buildAction('HOME', {}, { id }));
const joinIds = (actions) => actions.map(({ id }) => id).join('');

test.each([
  ['a', 2, 'bca'],
  ['c', 0, 'cab'],
  ['a', -1, 'abc'],
  ['c', 3, 'abc'],
])('moving %s of abc to index %i gives %s', (id, targetIndex, expectedIds) => {
  expect(joinIds(moveAction(buildActions('abc'), id, targetIndex))).toBe(expectedIds);
});

test('a duplicate gets a new id and follows its original', () => {
  const [original, copy, last] = duplicateAction(buildActions('ab'), 'a');
  expect([original.id, last.id]).toEqual(['a', 'b']);
  expect(copy).toEqual({ ...original, id: expect.not.stringMatching(/^a$/) });
});

test('an action is not inserted twice', () => {
  const actions = buildActions('ab');
  expect(insertAction(actions, actions[0])).toBe(actions);
});

describe('a list of 100 actions', () => {
  const actions = buildActions(Array.from({ length: 100 }, (_, index) => String(index)));

  test('does not grow', () => {
    expect(duplicateAction(actions, '0')).toHaveLength(100);
  });

  test('can still be reordered', () => {
    expect(moveAction(actions, '0', 99)[99].id).toBe('0');
  });
});
