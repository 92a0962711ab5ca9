// A closed page can be woken only by a push service, which this product does without.
export {};
