CREATE TYPE body_style AS ENUM ('HATCHBACK', 'SEDAN', 'SUV');

CREATE TABLE models (
  name varchar(100) PRIMARY KEY,
  body_style body_style NOT NULL DEFAULT 'SUV',
  standard_warranty_years integer NOT NULL
    CONSTRAINT "standard_warranty_years is between 1 and 15" CHECK (standard_warranty_years BETWEEN 1 AND 15),
  standard_warranty_km odometer_reading NOT NULL,
  service_interval_months integer NOT NULL DEFAULT 12
    CONSTRAINT "service_interval_months is between 1 and 60" CHECK (service_interval_months BETWEEN 1 AND 60),
  service_interval_km integer NOT NULL DEFAULT 10000
    CONSTRAINT "service_interval_km is between 1000 and 100000" CHECK (service_interval_km BETWEEN 1000 AND 100000)
);

CREATE TABLE dealers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code varchar(32) NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', ''),
  name varchar(100) NOT NULL,
  city varchar(100) NOT NULL,
  phone phone_number NOT NULL,
  lat latitude,
  lng longitude,
  CONSTRAINT "lat and lng are given together" CHECK ((lat IS NULL) = (lng IS NULL))
);
