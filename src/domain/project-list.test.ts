import { findProjects } from './project-list';

const projects = [
  { name: 'Unit 10', updatedAt: '2027-01-03T00:00:00.000Z' },
  { name: 'Café (100%) fit-out', updatedAt: '2027-01-01T00:00:00.000Z' },
  { name: 'unit 2', updatedAt: '2027-01-02T00:00:00.000Z' },
];
const names = (search, order) => findProjects(projects, search, order).map(({ name }) => name);

test('sorts by last update, or by name with numbers in their order', () => {
  expect(names('', 'updated')).toEqual(['Unit 10', 'unit 2', 'Café (100%) fit-out']);
  expect(names('', 'name')).toEqual(['Café (100%) fit-out', 'unit 2', 'Unit 10']);
});

test('finds every word in any order, case or accent, and takes symbols as they are', () => {
  expect(names(' FIT  cafe ', 'name')).toEqual(['Café (100%) fit-out']);
  expect(names('(100%', 'name')).toEqual(['Café (100%) fit-out']);
  expect(names('unit .', 'name')).toEqual([]);
});
