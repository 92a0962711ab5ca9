// Apart from typed/phone.js, so that showing a number does not load the library that reads one.

/** '+919876543210' prints as '+91 98765 43210'. */
export const formatPhone = (phone) => phone.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
