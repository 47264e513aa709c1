"""City search over the bundled GeoNames list."""
