<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:pathData="M32,44v-5a4,4 0,0 1,4 -4h6M66,35h6a4,4 0,0 1,4 4v5M76,64v5a4,4 0,0 1,-4 4h-6M42,73h-6a4,4 0,0 1,-4 -4v-5"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="3" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M39,44h3.5v20h-3.5zM44.5,44h1.5v20h-1.5zM48,44h4.5v20h-4.5zM55,44h1.5v20h-1.5zM58.5,44h1.5v20h-1.5zM62,44h3.5v20h-3.5zM67.5,44h1.5v20h-1.5z" />
</vector>
