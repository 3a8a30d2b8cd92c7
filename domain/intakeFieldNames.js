// The names that website forms give to a lead's fields.
import deburr from 'lodash-es/deburr.js';
import words from 'lodash-es/words.js';

// Names are compared in lower case, without punctuation, digits or FILLER_WORDS.
const NAMES_BY_FIELD = {
  name: 'name fullname firstandlastname firstlastname',
  firstName: 'firstname first fname givenname namefirst namefirstname',
  lastName: 'lastname last lname surname familyname namelast namelastname',
  phone:
    'phone phonenumber phoneno tel telephone telephonenumber mobile mobilephone mobilenumber ' +
    'cell cellphone cellnumber cellphonenumber homephone workphone daytimephone contactnumber',
  email: 'email emailaddress mail replyto',
  phoneOrEmail: 'phoneoremail emailorphone phoneemail emailphone contact',
  address:
    'address addressline fulladdress street streetaddress streetaddressline addressstreet homeaddress',
  city: 'city town addresscity',
  state: 'state province addressstate',
  zip: 'zip zipcode postalcode postcode zippostalcode addresszip addresszipcode addresspostalcode',
  issue:
    'issue message subject comment comments description details notes problem question ' +
    'howcanwehelp describeissue describeproblem questionsorcomments',
  roofType: 'rooftype typeroof roof roofmaterial roofingtype',
  urgency: 'urgency howurgent howsoon timeline timeframe',
  stormDamage: 'stormdamage storm haildamage winddamage',
  insuranceClaim: 'insuranceclaim filinginsuranceclaim',
  footprintSqft:
    'footprintsqft footprint rooffootprint sqft squarefeet squarefootage',
  lat: 'lat latitude addresslat',
  lng: 'lng lon longitude addresslng',
};

const FIELDS_BY_NAME = new Map(
  Object.entries(NAMES_BY_FIELD).flatMap(([field, names]) =>
    names.split(' ').map(name => [name, field]),
  ),
);

const FILLER_WORDS = new Set(
  (
    'a an any approximate are at best do enter have is it of optional please primary reach required ' +
    'the there this to what whats you your'
  ).split(' '),
);

const SUBJECT_PREFIX_PATTERN =
  /^(your|contact|customer|client|homeowner|lead|property|project|service|job)/;
const WRAPPER_NAME_PATTERN =
  /^(payload|contact|customer|lead|answers|submissions?|(form|field)?[_-]?(data|fields))$/i;
const TECHNICAL_NAME_PATTERN = /captcha|turnstile|csrf|nonce\b|^_wp/i;

export const findIntakeField = name => {
  const key = words(deburr(name).replace(/['’]/g, ''))
    .map(word => word.toLowerCase())
    .filter(word => !FILLER_WORDS.has(word))
    .join('')
    .replace(/[^a-z]/g, '');
  return (
    FIELDS_BY_NAME.get(key) ??
    FIELDS_BY_NAME.get(key.replace(SUBJECT_PREFIX_PATTERN, ''))
  );
};

/** True for an object that only groups answers, as `form_fields` does in `form_fields[name]`. */
export const isWrapperName = name => WRAPPER_NAME_PATTERN.test(name);

/** True for a form tool's own tokens, which no person typed. */
export const isTechnicalName = name => TECHNICAL_NAME_PATTERN.test(name);
