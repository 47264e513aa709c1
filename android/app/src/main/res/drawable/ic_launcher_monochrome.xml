<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M54,27C57,32 60.5,36.5 60.5,41.5C60.5,45.5 57.8,48 54,48C50.2,48 47.5,45.5 47.5,41.5C47.5,36.5 51,32 54,27Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M50,51H58Q60.5,51 60.5,53.5V78.5Q60.5,81 58,81H50Q47.5,81 47.5,78.5V53.5Q47.5,51 50,51Z" />
</vector>
