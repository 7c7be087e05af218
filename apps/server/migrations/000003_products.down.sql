DROP TABLE open_food_facts_products;
DROP TABLE shared_products;
