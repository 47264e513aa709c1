<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,1C13.6,3.3 15.3,5.2 15.3,7.5C15.3,9.4 13.9,10.6 12,10.6C10.1,10.6 8.7,9.4 8.7,7.5C8.7,5.2 10.4,3.3 12,1Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M9.9,12H14.1Q15.3,12 15.3,13.2V21.8Q15.3,23 14.1,23H9.9Q8.7,23 8.7,21.8V13.2Q8.7,12 9.9,12Z" />
</vector>
