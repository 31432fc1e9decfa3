import { formatAddress } from './address';

const LOCALITY = { city: 'Denver', stateCode: 'CO', zip: '80202' };

it('shows only the locality when the street is withheld', () => {
  expect(formatAddress({ streetLines: ['', ''], ...LOCALITY })).toEqual({
    address: 'Denver, CO 80202',
    directionsAddress: null,
  });
});

it.each([
  [['1 Main St', ''], '1 Main St, Denver, CO 80202'],
  [['1 Main St', 'Suite 2'], '1 Main St, Denver, CO 80202'],
  [['1 Main St', 'P.O. Box 9'], '1 Main St, Denver, CO 80202'],
  [['P.O. Box 9', '1 Main St'], '1 Main St, Denver, CO 80202'],
  [['Sample Building', '1 Main St'], '1 Main St, Denver, CO 80202'],
  [['One Sample Plaza', '2nd Floor'], 'One Sample Plaza, Denver, CO 80202'],
  [['1 Boxwood Ln', ''], '1 Boxwood Ln, Denver, CO 80202'],
  [['P.O. Box 9', ''], null],
  [['PO BOX 9', 'SUITE 2'], null],
  [['Box 9', ''], null],
  [['', 'Suite 2'], null],
])('gives the street lines %j the directions address %j', (streetLines, expected) => {
  expect(formatAddress({ streetLines, ...LOCALITY }).directionsAddress).toBe(expected);
});
