// Every projection and local table.
export {};
